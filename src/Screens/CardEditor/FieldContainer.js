import { useContext } from 'react';
import { PixelRatio, View } from 'react-native';
import { FieldNavigationContext } from './useFieldNavigation';

/**
 * The scroll target for the field or section `name`. In a FieldRow, `width` is
 * its minimum width at the normal text size, and its share of the spare width.
 */
function FieldContainer({ name, width, children }) {
  const { registerContainer } = useContext(FieldNavigationContext);
  const columnStyle = width && {
    flexBasis: width * PixelRatio.getFontScale(),
    flexGrow: width,
    flexShrink: 1,
  };

  return (
    <View
      ref={view => registerContainer(name, view)}
      collapsable={false}
      style={columnStyle}
    >
      {children}
    </View>
  );
}

export default FieldContainer;

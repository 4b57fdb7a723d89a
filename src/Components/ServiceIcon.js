import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import providerLogos from '../assets/providerLogos.json';
import { LOGO_ICON_PREFIX } from '../Constants/providers';
import Icon from './Icon';

/** Draws an iconKey: 'logo:<provider id>' or a Material icon name. */
function ServiceIcon({ iconKey, size = 22, color }) {
  if (!iconKey.startsWith(LOGO_ICON_PREFIX)) {
    return <Icon name={iconKey} size={size} color={color} />;
  }
  return (
    <View aria-hidden>
      <SvgXml
        xml={providerLogos[iconKey.slice(LOGO_ICON_PREFIX.length)]}
        width={size}
        height={size}
        color={color}
      />
    </View>
  );
}

export default ServiceIcon;

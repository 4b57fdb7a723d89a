import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { DESTINATIONS, openDestination } from '../support/destinations';

const MIN_TARGET_SIZE = 44;
const CHECKABLE_ROLES = ['checkbox', 'radio', 'switch'];

function listControls() {
  return screen.root.findAll(
    ({ type, props }) =>
      type === 'TextInput' ||
      (type === 'View' && props.accessible && Boolean(props.onClick)),
  );
}

function listFaults({ type, props }) {
  const label = props.accessibilityLabel ?? props['aria-label'];
  const { minHeight, height = minHeight } = StyleSheet.flatten(props.style);
  const lacksCheckedState =
    CHECKABLE_ROLES.includes(props.role) &&
    props.accessibilityState.checked === undefined;
  return [
    !label && 'no label',
    type === 'View' && !props.role && 'no role',
    lacksCheckedState && 'no checked state',
    !(height >= MIN_TARGET_SIZE) && `height ${height}`,
  ]
    .filter(Boolean)
    .map(fault => `${label}: ${fault}`);
}

test.each(DESTINATIONS)(
  'every control in $name is accessible',
  async destination => {
    await openDestination(destination);

    expect(listControls()).not.toHaveLength(0);
    expect(listControls().flatMap(listFaults)).toEqual([]);
  },
);

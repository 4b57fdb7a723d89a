import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  DESTINATIONS,
  IPV4_ADDRESS,
  IPV6_ADDRESS,
  openDestination,
} from '../support/destinations';

/** The texts and string props of every host element, and every announcement. */
function listExposedStrings() {
  const renderedStrings = screen.root
    .findAll(element => typeof element.type === 'string')
    .flatMap(element => [
      ...element.children,
      ...Object.values(element.props),
      element.props.accessibilityValue?.text,
    ]);
  const announcements =
    AccessibilityInfo.announceForAccessibility.mock.calls.flat();
  return [...renderedStrings, ...announcements].filter(
    value => typeof value === 'string',
  );
}

const listExposedAddresses = () =>
  listExposedStrings().filter(
    text => text.includes(IPV4_ADDRESS) || text.includes(IPV6_ADDRESS),
  );

beforeEach(() => AccessibilityInfo.announceForAccessibility.mockClear());

test.each(DESTINATIONS)(
  'hideIps leaves no address in $name',
  async destination => {
    await openDestination(destination, { hideIps: true });

    expect(listExposedAddresses()).toEqual([]);
  },
);

test('the addresses are shown while hideIps is off', async () => {
  await openDestination(DESTINATIONS[0], { hideIps: false });

  expect(listExposedAddresses()).not.toEqual([]);
});

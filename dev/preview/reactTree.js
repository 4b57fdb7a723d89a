// react-native-web drops some phone-only props (refreshControl's onRefresh,
// maxFontSizeMultiplier). The preview reads them from the React tree instead.

/** The props of the components that render `element`, innermost first. */
export function getAncestorProps(element) {
  const fiberKey = Object.keys(element).find(key =>
    key.startsWith('__reactFiber$'),
  );
  const propsList = [];
  for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
    propsList.push(fiber.memoizedProps ?? {});
  }
  return propsList;
}

/** Calls the Dashboard's RefreshControl, as a pull on a phone does. */
export function pullToRefresh() {
  for (const element of document.querySelectorAll('#root div')) {
    const refreshProps = getAncestorProps(element).find(
      props => props.onRefresh && 'refreshing' in props,
    );
    if (refreshProps) {
      return refreshProps.onRefresh();
    }
  }
}

import ListRow from './ListRow';
import Toggle from './Toggle';

/** A ListRow whose whole area acts as one switch. */
function ToggleRow({ isOn, onChange, ...rowProps }) {
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={<Toggle isOn={isOn} />}
      {...rowProps}
    />
  );
}

export default ToggleRow;

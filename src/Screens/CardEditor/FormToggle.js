import ToggleRow from '../../Components/ToggleRow';
import { useEditorField } from './useEditorField';

function FormToggle({ name, ...rowProps }) {
  const { value, onChange } = useEditorField(name);
  return <ToggleRow isOn={value} onChange={onChange} {...rowProps} />;
}

export default FormToggle;

import ScreenHeader from '../../Components/ScreenHeader';
import ScreenLayout from '../../Components/ScreenLayout';

function CardEditorScreen() {
  return <ScreenLayout header={<ScreenHeader title="CardEditor" />} />;
}

export default CardEditorScreen;

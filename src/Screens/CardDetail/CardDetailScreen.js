import ScreenHeader from '../../Components/ScreenHeader';
import ScreenLayout from '../../Components/ScreenLayout';

function CardDetailScreen() {
  return <ScreenLayout header={<ScreenHeader title="CardDetail" />} />;
}

export default CardDetailScreen;

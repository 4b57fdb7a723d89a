import { screen } from '@testing-library/react-native';
import { getTileValues, renderCardDetail } from '../support/cardDetail';
import { pressButton } from '../support/userActions';

const renderInChinese = () =>
  renderCardDetail(
    { plan: { monthlyPrice: 1299, currency: 'CNY', renewalDay: 31 } },
    { getSystemLocale: () => 'zh-Hans-CN' },
  );

test('a Chinese system locale formats the renewal date', async () => {
  await renderInChinese();

  expect(getTileValues('下次续费')).toEqual(['2月28日']);
});

test('a Chinese system locale formats the monthly total', async () => {
  await renderInChinese();

  await pressButton('返回');

  expect(screen.getByText('¥1,299.00')).toBeOnTheScreen();
});

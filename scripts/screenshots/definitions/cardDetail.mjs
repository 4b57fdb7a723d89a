const openCard = cardName => page =>
  page.getByRole('button', { name: new RegExp(`^${cardName}.*, `) }).click();

export default [
  {
    name: 'card-detail',
    query: 'scenario=populated',
    steps: openCard('DeepSeek'),
    isFullLength: true,
  },
];

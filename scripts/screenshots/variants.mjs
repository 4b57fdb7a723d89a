const PHONE = { width: 390, height: 844 };

const COMMON_VARIANTS = [
  { name: 'light' },
  { name: 'dark', colorScheme: 'dark' },
];

const MAIN_VARIANTS = [
  { name: 'small', viewport: { width: 320, height: 568 } },
  { name: 'tablet', viewport: { width: 820, height: 1180 } },
  { name: 'large-text', parameters: { textScale: 2 } },
  { name: 'zh', locale: 'zh-CN', language: 'zh' },
];

export function listVariants({ isMain }) {
  return [...COMMON_VARIANTS, ...(isMain ? MAIN_VARIANTS : [])].map(
    variant => ({
      viewport: PHONE,
      colorScheme: 'light',
      locale: 'en-US',
      language: 'en',
      ...variant,
    }),
  );
}

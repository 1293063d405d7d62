export const FONTS = {
  'Pretendard-Regular': require('@/assets/fonts/Pretendard-Regular.woff2'),
  'Pretendard-Bold': require('@/assets/fonts/Pretendard-Bold.woff2'),
};

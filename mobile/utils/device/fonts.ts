export const FONTS = {
  'Pretendard-Regular': require('@/assets/fonts/Pretendard-Regular.ttf'),
  'Pretendard-Bold': require('@/assets/fonts/Pretendard-Bold.ttf'),
};

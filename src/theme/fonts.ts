import { fontFamilies } from './typography';

export const fontAssets: Record<string, number> = {
  [fontFamilies.regular]: require('../../assets/fonts/Inter-Regular.ttf'),
  [fontFamilies.medium]: require('../../assets/fonts/Inter-Medium.ttf'),
  [fontFamilies.semiBold]: require('../../assets/fonts/Inter-SemiBold.ttf'),
  [fontFamilies.bold]: require('../../assets/fonts/Inter-Bold.ttf'),
  [fontFamilies.extraBold]: require('../../assets/fonts/Inter-ExtraBold.ttf'),
  [fontFamilies.black]: require('../../assets/fonts/Inter-Black.ttf'),
};

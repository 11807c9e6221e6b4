export const images: Record<'carPlaceholder' | 'contours', number> = {
  carPlaceholder: require('../../assets/car-placeholder.jpg'),
  contours: require('../../assets/contours.png'),
};

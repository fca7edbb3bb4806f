import icons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import bold from '../../assets/fonts/Inter-Bold.ttf';
import medium from '../../assets/fonts/Inter-Medium.ttf';
import regular from '../../assets/fonts/Inter-Regular.ttf';
import semiBold from '../../assets/fonts/Inter-SemiBold.ttf';

const families = {
  'Inter-Regular': regular,
  'Inter-Medium': medium,
  'Inter-SemiBold': semiBold,
  'Inter-Bold': bold,
  MaterialDesignIcons: icons,
};

export function loadFonts() {
  return Promise.all(
    Object.entries(families).map(async ([name, url]) =>
      document.fonts.add(await new FontFace(name, `url(${url})`).load()),
    ),
  );
}

import { useNavigation } from '@react-navigation/native';

/** Returns a function that shows the Start button, from any screen of any tab. */
export function useOpenRecordScreen(): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.navigate(
      'Tabs',
      { screen: 'RecordTab', params: { screen: 'Record', pop: true } },
      { pop: true },
    );
}

import {useNavigation} from '@react-navigation/native';
import {ENTRY_DETAIL} from 'navigation/routes';

export const useOpenItem = () => {
  const navigation = useNavigation();
  return id => navigation.navigate(ENTRY_DETAIL, {kind: 'items', id});
};

import {useNavigation, useRoute} from '@react-navigation/native';
import {useDispatch} from 'react-redux';
import {COMBAT, ENCOUNTER_EDITOR} from 'navigation/routes';
import {startFight} from 'store/actions';

/** Starts or resumes the fight and opens it. Back from there leads to the editor. */
export const useStartCombat = ({id: encounterId, status}) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isInEditor = useRoute().name === ENCOUNTER_EDITOR;
  return async () => {
    if (status === 'draft') {
      await dispatch(startFight(encounterId));
    }
    if (isInEditor) {
      navigation.navigate(COMBAT, {encounterId});
    } else {
      navigation.replace(COMBAT, {encounterId});
    }
  };
};

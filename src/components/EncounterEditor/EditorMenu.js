import {useNavigation} from '@react-navigation/native';
import {useDispatch} from 'react-redux';
import IconButton from 'common/IconButton/IconButton';
import MenuButton from 'common/MenuButton/MenuButton';
import Sheet from 'common/Sheet/Sheet';
import {useSheet} from 'common/Sheet/useSheet';
import FightLogSheet from 'components/Combat/FightLogSheet';
import {useEncounterActions} from 'components/EncounterList/useEncounterActions';
import NameSheet from 'components/Parties/NameSheet';
import CombatOptions from 'components/Settings/CombatOptions';
import {useShareItem} from 'hooks/useShareItem';
import {ENCOUNTER_EDITOR} from 'navigation/routes';
import {saveEncounterText} from 'store/actions';

const EditorMenu = ({encounter}) => {
  const {id, name, status} = encounter;
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const sheet = useSheet();
  const shareItem = useShareItem('encounters', id);
  const duplicateAndDelete = useEncounterActions(encounter, {
    onDuplicated: encounterId =>
      navigation.replace(ENCOUNTER_EDITOR, {encounterId}),
    onDeleted: () => navigation.popToTop(),
  });

  const handleRename = () =>
    sheet.open(
      <NameSheet
        title="Rename encounter"
        name={name}
        onSave={values => dispatch(saveEncounterText(id, values))}
      />,
    );

  const optionsItem = {
    title: 'Combat options',
    icon: 'settings',
    onPress: () =>
      sheet.open(
        <Sheet title="Combat options" caption="For every fight">
          <CombatOptions />
        </Sheet>,
      ),
  };
  const logItem = {
    title: 'Fight log',
    icon: 'log',
    onPress: () => sheet.open(<FightLogSheet encounterId={id} />),
  };

  return (
    <>
      <IconButton icon="edit" label="Rename" onPress={handleRename} />
      <MenuButton
        title={name}
        items={[
          status === 'draft' ? optionsItem : logItem,
          shareItem,
          ...duplicateAndDelete,
        ]}
      />
    </>
  );
};

export default EditorMenu;

import {memo} from 'react';
import {useDispatch} from 'react-redux';
import Button from 'common/Button/Button';
import ConfirmDialog from 'common/ConfirmDialog/ConfirmDialog';
import {useSheet} from 'common/Sheet/useSheet';
import TreasureCard from 'components/Treasure/TreasureCard';
import {useOpenEntry} from 'hooks/useOpenEntry';
import {removeTreasure} from 'store/actions';

const SavedTreasure = ({treasure}) => {
  const dispatch = useDispatch();
  const sheet = useSheet();

  const handleRemove = () =>
    sheet.open(
      <ConfirmDialog
        title="Remove this treasure?"
        message="This can't be undone."
        choices={[
          {
            title: 'Remove treasure',
            onChoose: () => dispatch(removeTreasure(treasure)),
          },
        ]}
      />,
    );

  return (
    <TreasureCard
      treasure={treasure}
      action={<Button title="Remove" variant="link" onPress={handleRemove} />}
      onOpenItem={useOpenEntry('items')}
    />
  );
};

export default memo(SavedTreasure);

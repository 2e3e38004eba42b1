import {memo} from 'react';
import IconButton from 'common/IconButton/IconButton';
import AddEffectSheet from 'components/Effects/AddEffectSheet';

const AddEffectButton = ({id, displayName, controls}) => (
  <IconButton
    icon="sparkles"
    tone="muted"
    label={`Add effect to ${displayName}`}
    onPress={() => controls.open(AddEffectSheet, {id})}
  />
);

export default memo(AddEffectButton);

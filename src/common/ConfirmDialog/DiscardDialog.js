import ConfirmDialog from './ConfirmDialog';

const DiscardDialog = ({onDiscard}) => (
  <ConfirmDialog
    title="Discard your changes?"
    message="What you typed has not been saved."
    choices={[{title: 'Discard changes', onChoose: onDiscard}]}
    cancelTitle="Keep editing"
  />
);

export default DiscardDialog;

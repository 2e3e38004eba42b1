import Chip from 'common/Chip/Chip';

/** A defence with a condition attached, which only the GM can rule on. */
const QualifiedDefence = ({draft, target}) => {
  const {qualified} = draft.outcomeFor(target);
  return (
    qualified.length > 0 && (
      <Chip
        icon={target.accepted ? 'checked' : 'unchecked'}
        title={qualified.join('. ')}
        isOn={target.accepted}
        onPress={() => draft.toggleMark(target.id, 'accepted')}
      />
    )
  );
};

export default QualifiedDefence;

import Badge from 'common/Badge/Badge';
import Chevron from 'common/Icon/Chevron';
import ListRow from 'common/ListRow/ListRow';
import {dotted} from 'rules/wording';

/** A party member, with a badge for any wounds carried from the last fight. */
const MemberRow = ({member, showsWounds = true, controls, onPress}) => {
  const {name, level, maxHp, currentHp, ac} = member;
  const isWounded = showsWounds && currentHp !== null;
  const wounds = `${currentHp} / ${maxHp} HP`;
  return (
    <ListRow
      title={name}
      label={isWounded ? `${name}, ${wounds}` : name}
      caption={dotted(
        `Level ${level}`,
        maxHp !== null && !isWounded && `${maxHp} HP`,
        ac !== null && `AC ${ac}`,
      )}
      controls={controls}
      onPress={onPress}>
      {isWounded && <Badge title={wounds} hue="yellow" />}
      {onPress && !controls && <Chevron />}
    </ListRow>
  );
};

export default MemberRow;

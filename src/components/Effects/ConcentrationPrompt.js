import Button from 'common/Button/Button';
import {Fill, Inline} from 'common/Layout/Layout';
import {Caption, Label} from 'common/Text/Text';
import {useOneShot} from 'hooks/useOneShot';
import {keepConcentration, loseConcentration} from 'rules/concentration';

/** Shows only while someone owes a concentration save. */
const ConcentrationPrompt = ({save, onPlay}) => {
  const once = useOneShot();
  const answer = action => once(() => onPlay(action, save));
  return (
    save && (
      <Inline>
        <Fill accessible role="alert">
          <Label tone="caution">Con save, DC {save.dc}</Label>
          <Caption>
            {save.displayName} is concentrating on {save.spell}
          </Caption>
        </Fill>
        <Button
          title="Kept"
          label="Kept concentration"
          variant="outline"
          onPress={() => answer(keepConcentration)}
        />
        <Button
          title="Lost"
          label="Lost concentration"
          variant="danger"
          onPress={() => answer(loseConcentration)}
        />
      </Inline>
    )
  );
};

export default ConcentrationPrompt;

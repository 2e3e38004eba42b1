import {useMemo} from 'react';
import {useStore} from 'react-redux';
import {announce} from 'common/Notice/announce';
import {notifyFailure} from 'common/Notice/notify';
import {useSheet} from 'common/Sheet/useSheet';

/**
 * How a screen acts on a fight. Combat and the Player Tracker differ only in
 * their `source`, `{select, play}`, and in where they show a notice.
 *
 * - `play(action, input)` rejects on failure, for a sheet to show inline.
 * - `tap(action, input)` shows a failure itself.
 * - `open(Sheet, props)` opens a sheet and hands it `fight` and `play`.
 */
export const useFightControls = (source, onNotice) => {
  const store = useStore();
  const sheet = useSheet();

  return useMemo(() => {
    const play = async (action, input) => {
      const {label, notice} = await store.dispatch(source.play(action, input));
      announce(label);
      onNotice(notice);
    };
    return {
      play,
      tap: (action, input) => play(action, input).catch(notifyFailure),
      open: (FightSheet, props) =>
        sheet.open(
          <FightSheet
            {...props}
            fight={source.select(store.getState())}
            play={play}
          />,
        ),
    };
  }, [onNotice, sheet, source, store]);
};

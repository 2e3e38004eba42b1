import {useDispatch} from 'react-redux';
import {notify, notifyFailure} from 'common/Notice/notify';
import {dotted} from 'rules/wording';
import {rollExpression} from 'store/actions';

/** Rolls from any text. The result shows as a notice and joins the history. */
export const useRoll = () => {
  const dispatch = useDispatch();
  const show = ({label, expression, dice, total}) =>
    notify({
      title: label,
      caption: dotted(expression, dice.map(({value}) => value).join(', ')),
      figure: total,
    });
  return (expression, label) =>
    dispatch(rollExpression({expression, label})).then(show, notifyFailure);
};

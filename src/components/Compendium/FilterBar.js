import {memo} from 'react';
import {useDispatch} from 'react-redux';
import {LOAD_FAILED} from 'common/Attempt/failureMessage';
import Chip from 'common/Chip/Chip';
import {toOptions} from 'common/Choices/toOptions';
import {Inline} from 'common/Layout/Layout';
import {notifyFailure} from 'common/Notice/notify';
import OptionSheet from 'common/OptionSheet/OptionSheet';
import {useSheet} from 'common/Sheet/useSheet';
import {loadFilterValues} from 'store/actions';
import CrRangeSheet from './CrRangeSheet';
import {CR} from './filters';

const ANY = {value: null, title: 'Any'};

/** A chip for each filter. `chosen` holds their values by name. */
const FilterBar = ({kind, filters, chosen, onChange}) => {
  const dispatch = useDispatch();
  const sheet = useSheet();

  const sheetFor = async filter => {
    const {name, title, titleOf} = filter;
    const choice = {
      value: chosen[name] ?? null,
      onChange: value => onChange({...chosen, [name]: value}),
    };
    if (filter === CR) {
      return <CrRangeSheet {...choice} />;
    }
    const values =
      filter.values ?? (await dispatch(loadFilterValues({kind, filter: name})));
    return (
      <OptionSheet
        {...choice}
        title={title}
        options={[ANY, ...toOptions(values, titleOf)]}
      />
    );
  };

  const handlePress = filter =>
    sheetFor(filter).then(sheet.push, error =>
      notifyFailure(error, LOAD_FAILED),
    );

  return (
    <Inline wrap>
      {filters.map(filter => {
        const value = chosen[filter.name] ?? null;
        const choice = value === null ? null : filter.titleOf(value);
        return (
          <Chip
            key={filter.name}
            role="button"
            title={choice ?? filter.title}
            label={choice ? `${filter.title}: ${choice}` : filter.title}
            isOn={choice !== null}
            onPress={() => handlePress(filter)}
          />
        );
      })}
    </Inline>
  );
};

export default memo(FilterBar);

import Icon from './Icon';

/** Marks a row that leads somewhere. */
const Chevron = () => <Icon name="forward" size={18} tone="muted" />;

export default Chevron;

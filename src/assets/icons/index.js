import book from 'lucide-static/icons/book-open.svg';
import check from 'lucide-static/icons/check.svg';
import expand from 'lucide-static/icons/chevron-down.svg';
import back from 'lucide-static/icons/chevron-left.svg';
import forward from 'lucide-static/icons/chevron-right.svg';
import levelUp from 'lucide-static/icons/chevrons-up.svg';
import offline from 'lucide-static/icons/cloud-off.svg';
import cloud from 'lucide-static/icons/cloud.svg';
import copy from 'lucide-static/icons/copy.svg';
import backspace from 'lucide-static/icons/delete.svg';
import dice from 'lucide-static/icons/dices.svg';
import more from 'lucide-static/icons/ellipsis-vertical.svg';
import flag from 'lucide-static/icons/flag.svg';
import gem from 'lucide-static/icons/gem.svg';
import hourglass from 'lucide-static/icons/hourglass.svg';
import subtract from 'lucide-static/icons/minus.svg';
import moon from 'lucide-static/icons/moon.svg';
import edit from 'lucide-static/icons/pencil.svg';
import add from 'lucide-static/icons/plus.svg';
import log from 'lucide-static/icons/scroll-text.svg';
import search from 'lucide-static/icons/search.svg';
import settings from 'lucide-static/icons/settings.svg';
import share from 'lucide-static/icons/share-2.svg';
import shield from 'lucide-static/icons/shield.svg';
import sparkles from 'lucide-static/icons/sparkles.svg';
import checked from 'lucide-static/icons/square-check.svg';
import unchecked from 'lucide-static/icons/square.svg';
import star from 'lucide-static/icons/star.svg';
import swords from 'lucide-static/icons/swords.svg';
import trash from 'lucide-static/icons/trash-2.svg';
import alert from 'lucide-static/icons/triangle-alert.svg';
import undo from 'lucide-static/icons/undo-2.svg';
import addPerson from 'lucide-static/icons/user-plus.svg';
import person from 'lucide-static/icons/user.svg';
import party from 'lucide-static/icons/users.svg';
import wand from 'lucide-static/icons/wand-sparkles.svg';
import close from 'lucide-static/icons/x.svg';
import d20 from './d20.svg';
import mark from './mark.svg';

export default {
  add,
  addPerson,
  alert,
  back,
  backspace,
  book,
  check,
  checked,
  close,
  cloud,
  copy,
  d20,
  dice,
  edit,
  expand,
  flag,
  forward,
  gem,
  hourglass,
  levelUp,
  log,
  mark,
  moon,
  more,
  offline,
  party,
  person,
  search,
  settings,
  share,
  shield,
  sparkles,
  star,
  subtract,
  swords,
  trash,
  unchecked,
  undo,
  wand,
};

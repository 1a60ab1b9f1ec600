export { EVIL_EYE_VERSE, FRIDAY_VERSES } from './occasions';
export { PROPHETS_PRAYERS } from './prophets';

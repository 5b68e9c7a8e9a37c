import { encodeTable } from './encode';

export default encodeTable;

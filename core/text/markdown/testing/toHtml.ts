import { atOnce } from '../../../steps';
import { markdownToHtml } from '../markdownToHtml';

export const toHtml = (text) => atOnce(markdownToHtml(text));

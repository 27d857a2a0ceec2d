import { atOnce } from '../../../async/steps';
import { markdownToHtml } from '../markdownToHtml';

export const toHtml = (text) => atOnce(markdownToHtml(text));

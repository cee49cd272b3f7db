// Validates the content and prints one JSON object of counts.
import { countContent } from './countContent';
import { findContentErrors } from './findContentErrors';
import { readContent } from './readContent';

const content = readContent();
const errors = findContentErrors(content);

if (errors.length > 0) {
  console.error(errors.join('\n'));
  process.exitCode = 1;
} else {
  console.log(JSON.stringify(countContent(content)));
}

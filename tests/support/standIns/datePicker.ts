import { createElement } from 'react';

export default function DatePicker(props) {
  return createElement('DatePicker', props);
}

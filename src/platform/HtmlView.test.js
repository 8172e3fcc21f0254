import { render, screen } from '@testing-library/react-native';

import { HtmlView } from './HtmlView';

jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }));

test('the web view runs no scripts, loads only its own document and reports each link', () => {
  const onLinkPress = jest.fn();
  render(<HtmlView label="Article" html="<p>Text</p>" onLinkPress={onLinkPress} />);
  const { props } = screen.getByLabelText('Article');
  expect(props).toMatchObject({ javaScriptEnabled: false, source: { html: '<p>Text</p>' } });

  expect(props.onShouldStartLoadWithRequest({ url: 'about:blank' })).toBe(true);
  expect(props.onShouldStartLoadWithRequest({ url: 'https://www.banyan.example/' })).toBe(false);
  props.onOpenWindow({ nativeEvent: { targetUrl: 'tel:+85255550100' } });
  expect(onLinkPress.mock.calls).toEqual([['https://www.banyan.example/'], ['tel:+85255550100']]);
});

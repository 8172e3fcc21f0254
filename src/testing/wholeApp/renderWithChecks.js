import { render } from '@testing-library/react-native';
import { Profiler } from 'react';

const OVERLAY_TYPES = ['Modal', 'RNSFullWindowOverlay'];

const isControl = ({ type, props }) => type === 'TextInput' || Boolean(props.onClick);

/** Describes what only a phone rejects in `node`, a result of `toJSON`. */
function listFaults(node, isGrouped = false) {
  if (typeof node === 'string') return [`the string ${JSON.stringify(node)} is outside <Text>`];
  if (!node || node.type === 'Text') return [];
  if (isGrouped && isControl(node))
    return [`VoiceOver cannot reach a control (role=${node.props.role}) inside an accessible element`];
  const areChildrenGrouped = !OVERLAY_TYPES.includes(node.type) && (isGrouped || node.props.accessible);
  return (node.children ?? []).flatMap((child) => listFaults(child, areChildrenGrouped));
}

/** Renders `element`, and logs an error for each fault in any later commit, loading states included. */
export function renderWithChecks(element) {
  let result = null;
  function checkCommit() {
    for (const rootNode of [result?.toJSON()].flat())
      listFaults(rootNode).forEach((fault) => console.error(fault));
  }
  result = render(
    <Profiler id="app" onRender={checkCommit}>
      {element}
    </Profiler>,
  );
}

// A model of how VoiceOver walks the tree of screen.toJSON(). TalkBack is more lenient: it enters accessible parents.

function isHidden({ props }) {
  return (
    props['aria-hidden'] ||
    (props.accessibilityElementsHidden && props.importantForAccessibility === 'no-hide-descendants')
  );
}

function isControl({ type, props }) {
  return Boolean(props.onClick ?? props.onPress) || /TextInput|Switch/.test(type);
}

function isFocusable(node) {
  return node.props.accessible ?? (node.type === 'Text' || isControl(node));
}

function listChildren(node) {
  return (node.children ?? []).filter((child) => typeof child === 'string' || !isHidden(child));
}

function listDescendants(node) {
  return listChildren(node).flatMap((child) => (typeof child === 'string' ? [] : [child, ...listDescendants(child)]));
}

function getLabel(node) {
  if (typeof node === 'string') return node;
  const childLabels = listChildren(node).map(getLabel).filter(Boolean);
  return (
    node.props['aria-label'] ?? node.props.accessibilityLabel ?? childLabels.join(node.type === 'Text' ? '' : ', ')
  );
}

function listFocusableNodes(tree) {
  return listChildren({ children: [tree ?? []].flat() }).flatMap((node) =>
    isFocusable(node) ? node : listFocusableNodes(node.children),
  );
}

/** What a screen reader says at each swipe. */
export function listSpokenLabels(tree) {
  return listFocusableNodes(tree).map(getLabel).filter(Boolean);
}

/** Lists unlabelled controls, spoken icon glyphs, and controls that an accessible parent makes unreachable. */
export function findScreenReaderViolations(tree) {
  return listFocusableNodes(tree).flatMap((node) => {
    const label = getLabel(node);
    if (isControl(node) && label.trim() === '') return `unlabelled ${node.props.role ?? node.type}`;
    if (/\p{Private_Use}/u.test(label)) return `icon glyph in "${label}"`;
    // React Native gives each link in a paragraph its own stop.
    return listDescendants(node)
      .filter((child) => isControl(child) && !(node.type === 'Text' && child.props.role === 'link'))
      .map((control) => `"${getLabel(control)}" is unreachable inside "${label}"`);
  });
}

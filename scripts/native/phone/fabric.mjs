/**
 * The native side of React's renderer, after Libraries/ReactNative/FabricUIManager.js.
 * It keeps the tree and sends events. It lays nothing out: every view measures as the window.
 */
export const WINDOW = { x: 0, y: 0, width: 390, height: 844 };
export const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

const PRIORITY = { default: 0, discrete: 1, continuous: 2, idle: 3 };

/** What a native view reports by itself once it is mounted. */
const MOUNT_EVENTS = {
  RNCSafeAreaProvider: { topInsetsChange: { insets: INSETS, frame: WINDOW } },
  RNSScreen: { topWillAppear: {}, topAppear: {} },
  RCTModalHostView: { topShow: {} },
};

export const descendants = (nodes, childrenOf = node => node.children) =>
  nodes.flatMap(node => [node, ...descendants(childrenOf(node), childrenOf)]);

const clone = (node, props, children) => ({
  ...node,
  props: { ...node.props, ...props },
  children: [...children],
});

export function createFabric(timers) {
  const mounted = new Set();
  let roots = [];
  let handleEvent;
  let priority = PRIORITY.default;

  function send(node, type, payload) {
    priority = type.startsWith('topTouch')
      ? PRIORITY.discrete
      : PRIORITY.default;
    handleEvent(node.handle, type, {
      target: node.tag,
      timestamp: timers.uptime(),
      ...payload,
    });
    priority = PRIORITY.default;
  }

  function reportMounts() {
    for (const node of descendants(roots)) {
      if (!mounted.has(node.tag)) {
        mounted.add(node.tag);
        Object.entries({
          ...(node.props.onLayout && { topLayout: { layout: WINDOW } }),
          ...MOUNT_EVENTS[node.type],
        }).forEach(([type, payload]) => send(node, type, payload));
      }
    }
  }

  const { x, y, width, height } = WINDOW;
  const measures = {
    measure: (_node, done) => done(x, y, width, height, x, y),
    measureInWindow: (_node, done) => done(x, y, width, height),
    measureLayout: (_node, _ancestor, _fail, done) => done(x, y, width, height),
  };

  return {
    send,
    roots: () => roots,

    uiManager: {
      ...measures,
      createNode: (tag, type, _rootTag, props, handle) => ({
        tag,
        type,
        props: { ...props },
        handle,
        children: [],
      }),
      cloneNodeWithNewChildren: node => clone(node, {}, []),
      cloneNodeWithNewProps: (node, props) => clone(node, props, node.children),
      cloneNodeWithNewChildrenAndProps: (node, props) => clone(node, props, []),
      appendChild: (parent, child) => parent.children.push(child),
      createChildSet: () => [],
      appendChildToSet: (set, child) => set.push(child),
      completeRoot(_rootTag, set) {
        roots = set;
        timers.schedule(reportMounts);
      },
      registerEventHandler(handler) {
        handleEvent = handler;
      },
      findShadowNodeByTag_DEPRECATED: tag =>
        descendants(roots).find(node => node.tag === tag),
      dispatchCommand() {},
      setIsJSResponder() {},
      unstable_DefaultEventPriority: PRIORITY.default,
      unstable_DiscreteEventPriority: PRIORITY.discrete,
      unstable_ContinuousEventPriority: PRIORITY.continuous,
      unstable_IdleEventPriority: PRIORITY.idle,
      unstable_getCurrentEventPriority: () => priority,
    },

    /** The module behind a view's ref, NativeDOMCxx. */
    dom: {
      ...measures,
      linkRootNode: () => ({}),
      setNativeProps: (node, props) => Object.assign(node.props, props),
    },
  };
}

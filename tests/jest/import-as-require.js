// A Babel plugin that sends `import()` through Jest's module registry, so that lazy imports meet the doubles.
module.exports = ({ template }) => {
  const lazily = template.expression(
    'Promise.resolve().then(() => require(%%path%%)).then((m) => (m.__esModule ? m : { ...m, default: m }))',
  );
  return {
    visitor: {
      CallExpression(call) {
        if (call.node.callee.type === 'Import') call.replaceWith(lazily({ path: call.node.arguments[0] }));
      },
    },
  };
};

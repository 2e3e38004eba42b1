// Jest draws nothing, so an SVG file is just a named element.
module.exports = {process: () => ({code: "module.exports = 'SvgFile';"})};

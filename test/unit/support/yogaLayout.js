import {StyleSheet} from 'react-native';
import {
  Align,
  Edge,
  Errata,
  FlexDirection,
  Gutter,
  Justify,
  loadYoga,
  Overflow,
  PositionType,
  Wrap,
} from 'yoga-layout/load';

const ENUM_STYLES = {
  alignItems: Align,
  alignSelf: Align,
  flexDirection: FlexDirection,
  flexWrap: Wrap,
  justifyContent: Justify,
  overflow: Overflow,
};
const GUTTERS = {gap: Gutter.All, rowGap: Gutter.Row, columnGap: Gutter.Column};

const convertToPascalCase = text =>
  text.replace(/(?:^|-)(\w)/g, (_, letter) => letter.toUpperCase());

const applyStyle = (node, name, value) => {
  const [, spacing, edge] = name.match(/^(padding|margin)(.*)/) ?? [];
  if (spacing) {
    node[`set${convertToPascalCase(spacing)}`](Edge[edge || 'All'], value);
  } else if (/^(top|right|bottom|left)$/.test(name)) {
    node.setPosition(Edge[convertToPascalCase(name)], value);
  } else if (name === 'position') {
    node.setPositionType(PositionType[convertToPascalCase(value)]);
  } else if (name in GUTTERS) {
    node.setGap(GUTTERS[name], value);
  } else {
    node[`set${convertToPascalCase(name)}`]?.(
      name in ENUM_STYLES
        ? ENUM_STYLES[name][convertToPascalCase(value)]
        : value,
    );
  }
};

const estimateTextSize = (text, fontSize, maxWidth) => {
  const width = Math.max(1, text.length * 0.55) * fontSize;
  const lineCount = maxWidth > 0 ? Math.ceil(width / maxWidth - 0.01) : 1;
  return {
    width: Math.min(width, maxWidth || width),
    height: Math.max(1, lineCount) * fontSize * 1.2,
  };
};

const buildTree = (createNode, element) => {
  const node = createNode();
  const style = StyleSheet.flatten(element.props.style) ?? {};
  let childElements = element.children ?? [];
  if (element.type === 'Text') {
    node.setMeasureFunc(maxWidth =>
      estimateTextSize(
        (element.children ?? []).join(''),
        style.fontSize,
        maxWidth,
      ),
    );
    childElements = [];
  }
  if (element.type === 'RCTScrollView') {
    // Jest's ScrollView omits the styles that the real one applies.
    const flexDirection = element.props.horizontal ? 'row' : 'column';
    Object.entries({
      flexDirection,
      flexGrow: 1,
      flexShrink: 1,
      overflow: 'scroll',
    }).forEach(entry => applyStyle(node, ...entry));
    childElements = [
      {
        ...childElements[0],
        props: {style: [{flexDirection}, element.props.contentContainerStyle]},
      },
    ];
  }
  Object.entries(style)
    .filter(([, value]) => value !== undefined)
    .forEach(entry => applyStyle(node, ...entry));
  const children = childElements.map(child => buildTree(createNode, child));
  children.forEach((child, index) => node.insertChild(child.node, index));
  return {element, node, children};
};

const listOverflows = ({element, node, children}) =>
  children.flatMap(child => {
    const {left, top, width, height} = child.node.getComputedLayout();
    const excessX = Math.max(-left, left + width - node.getComputedWidth());
    const excessY = Math.max(-top, top + height - node.getComputedHeight());
    const crossAxisExcess = element.props.horizontal ? excessY : excessX;
    const excess =
      element.type === 'RCTScrollView'
        ? crossAxisExcess
        : Math.max(excessX, excessY);
    const isIntended = child.node.getPositionType() === PositionType.Absolute;
    return [
      ...(excess > 1 && !isIntended
        ? [{excess, style: child.element.props.style}]
        : []),
      // A slider's thumb overhangs its track.
      ...(child.element.props.accessibilityRole === 'adjustable'
        ? []
        : listOverflows(child)),
    ];
  });

/** Lays out a rendered tree as a phone does, and lists the views that exceed their parent. */
export const findOverflows = async (element, {width, height}) => {
  const Yoga = await loadYoga();
  const config = Yoga.Config.create();
  config.setErrata(Errata.All);
  config.setPointScaleFactor(3);
  const tree = buildTree(() => Yoga.Node.create(config), element);
  tree.node.calculateLayout(width, height);
  return listOverflows(tree);
};

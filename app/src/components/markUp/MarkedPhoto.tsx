import { useState, type Ref } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import Svg, { Image, Path, Text } from 'react-native-svg';
import type { Drawing, Point, Shape } from './marks';

function Layer({ shape }: { shape: Shape }) {
  const line = {
    stroke: shape.colour,
    strokeWidth: shape.lineWidth,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
    fill: 'none',
  } as const;
  if ('path' in shape) {
    return <Path d={shape.path} {...line} />;
  }
  const { text, x, y, fontSize, filled, colour } = shape;
  return (
    <Text
      {...{ x, y, fontSize }}
      {...(filled ? { fill: colour } : line)}
      fontFamily="sans-serif"
      fontWeight="bold"
      textAnchor="middle"
    >
      {text}
    </Text>
  );
}

interface Props {
  drawing: Drawing;
  viewRef: Ref<Svg>;
  onLoad(): void;
  onBegin(point: Point): void;
  onMove(point: Point): void;
}

const takesTouch = () => true;

/** A photo under its marks, as large as there is room for. It tells where a finger goes, in the photo's pixels. */
export function MarkedPhoto({ drawing, viewRef, ...on }: Props) {
  const { uri, width, height, shapes } = drawing;
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const scale = Math.min(room.width / width, room.height / height);
  const shown = { width: width * scale, height: height * scale };
  const pointOf = ({ nativeEvent }: GestureResponderEvent): Point => [
    Math.round(Math.max(0, Math.min(width, nativeEvent.locationX / scale))),
    Math.round(Math.max(0, Math.min(height, nativeEvent.locationY / scale))),
  ];
  return (
    <View
      testID="mark-up room"
      className="flex-1 items-center justify-center overflow-hidden"
      onLayout={event => setRoom(event.nativeEvent.layout)}
    >
      {scale > 0 && (
        <View
          role="img"
          aria-label="Photo to mark up"
          className="absolute touch-none select-none"
          style={shown}
          onStartShouldSetResponder={takesTouch}
          onResponderTerminationRequest={() => false}
          onResponderGrant={event => on.onBegin(pointOf(event))}
          onResponderMove={event => on.onMove(pointOf(event))}
        >
          <View pointerEvents="none">
            <Svg ref={viewRef} {...shown} viewBox={`0 0 ${width} ${height}`}>
              <Image
                href={uri}
                width={width}
                height={height}
                onLoad={on.onLoad}
              />
              {shapes.map((shape, index) => (
                <Layer key={index} shape={shape} />
              ))}
            </Svg>
          </View>
        </View>
      )}
    </View>
  );
}

import { useEffect, useRef, useState } from 'react';
import { Image, Keyboard } from 'react-native';
import type Svg from 'react-native-svg';
import { tellError, useAction } from '../../hooks/useAction';
import { useDevice } from '../../hooks/useDevice';
import { useFileUri } from '../../hooks/useFile';
import { keepMarkedUp } from '../../infrastructure/camera/keepPhoto';
import { flatten } from './flatten';
import { shapesOf, type Mark, type Point, type Size, type Tool } from './marks';

export function useMarkUp(photoId: string, onSaved: (id: string) => unknown) {
  const device = useDevice();
  const photo = useFileUri(photoId);
  const uri = photo.data;
  const viewRef = useRef<Svg>(null);
  const [size, setSize] = useState<Size>();
  const [loaded, setLoaded] = useState(false);
  const [tool, setTool] = useState<Tool>('arrow');
  const [text, setText] = useState('');
  const [marks, setMarks] = useState<Mark[]>([]);
  const drawingNow = useRef(false);
  useEffect(() => {
    if (uri) {
      Image.getSize(
        uri,
        (width, height) => setSize({ width, height }),
        tellError,
      );
    }
  }, [uri]);

  const words = tool === 'text' ? text.trim() : '';
  const drawing = uri &&
    size && { uri, ...size, shapes: shapesOf(marks, size) };
  return {
    photo,
    drawing,
    viewRef,
    tool,
    setTool,
    text,
    setText,
    marked: marks.length > 0,
    onLoad: () => setLoaded(true),
    onBegin(point: Point) {
      Keyboard.dismiss();
      drawingNow.current = tool !== 'text' || !!words;
      if (drawingNow.current) {
        setMarks(made => [...made, { tool, points: [point], text: words }]);
        setText('');
      }
    },
    onMove(point: Point) {
      if (drawingNow.current) {
        setMarks(made =>
          made.map((mark, index) =>
            index === made.length - 1
              ? { ...mark, points: [...mark.points, point] }
              : mark,
          ),
        );
      }
    },
    undo: () => setMarks(made => made.slice(0, -1)),
    save: useAction(async () => {
      if (words) {
        throw new Error('Tap the photo where the words go, or clear them.');
      }
      if (marks.length === 0) {
        throw new Error('Draw on the photo first.');
      }
      // A phone would save the marks on a blank.
      if (!drawing || !loaded || !viewRef.current) {
        throw new Error('The photo is still loading. Try again.');
      }
      const picture = await flatten(drawing, viewRef.current);
      await onSaved(await keepMarkedUp(device, photoId, picture));
    }),
  };
}

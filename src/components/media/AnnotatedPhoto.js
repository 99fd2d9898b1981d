import { getAnnotationPaths } from '@constata/core';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const ASPECT_RATIO_MODES = { contain: 'xMidYMid meet', cover: 'xMidYMid slice' };

/** Fills its parent with the image at `uri` and the annotations of the attachment `photo`. */
export function AnnotatedPhoto({ uri, photo, label, resizeMode = 'contain' }) {
  const labelProps = label && { accessible: true, role: 'img', 'aria-label': label };
  return (
    <View style={StyleSheet.absoluteFill} {...labelProps}>
      <Image
        source={{ uri }}
        resizeMode={resizeMode}
        // Android otherwise decodes at the view's size, which blurs a zoomed photo.
        resizeMethod={resizeMode === 'cover' ? 'resize' : 'scale'}
        style={StyleSheet.absoluteFill}
      />
      {photo.annotations?.length > 0 && (
        <Svg
          aria-hidden
          width="100%"
          height="100%"
          viewBox={`0 0 ${photo.width} ${photo.height}`}
          preserveAspectRatio={ASPECT_RATIO_MODES[resizeMode]}
          style={StyleSheet.absoluteFill}
        >
          {getAnnotationPaths(photo).map(({ pathData, ...strokeProps }, index) => (
            <Path
              key={index}
              d={pathData}
              fill="none"
              strokeLinecap="round"
              strokeLinejoin="round"
              {...strokeProps}
            />
          ))}
        </Svg>
      )}
    </View>
  );
}

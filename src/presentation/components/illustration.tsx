import apple from '@lobehub/fluent-emoji-3d/assets/1f34e.webp';
import beans from '@lobehub/fluent-emoji-3d/assets/1fad8.webp';
import bowl from '@lobehub/fluent-emoji-3d/assets/1f963.webp';
import bread from '@lobehub/fluent-emoji-3d/assets/1f35e.webp';
import butter from '@lobehub/fluent-emoji-3d/assets/1f9c8.webp';
import cake from '@lobehub/fluent-emoji-3d/assets/1f370.webp';
import carrot from '@lobehub/fluent-emoji-3d/assets/1f955.webp';
import celebration from '@lobehub/fluent-emoji-3d/assets/1f389.webp';
import cheese from '@lobehub/fluent-emoji-3d/assets/1f9c0.webp';
import chilli from '@lobehub/fluent-emoji-3d/assets/1f336-fe0f.webp';
import chocolate from '@lobehub/fluent-emoji-3d/assets/1f36b.webp';
import clipboard from '@lobehub/fluent-emoji-3d/assets/1f4cb.webp';
import cookie from '@lobehub/fluent-emoji-3d/assets/1f36a.webp';
import cucumber from '@lobehub/fluent-emoji-3d/assets/1f952.webp';
import cupcake from '@lobehub/fluent-emoji-3d/assets/1f9c1.webp';
import curry from '@lobehub/fluent-emoji-3d/assets/1f35b.webp';
import document from '@lobehub/fluent-emoji-3d/assets/1f4c4.webp';
import drumstick from '@lobehub/fluent-emoji-3d/assets/1f357.webp';
import egg from '@lobehub/fluent-emoji-3d/assets/1f95a.webp';
import fish from '@lobehub/fluent-emoji-3d/assets/1f41f.webp';
import fryingPan from '@lobehub/fluent-emoji-3d/assets/1f373.webp';
import herb from '@lobehub/fluent-emoji-3d/assets/1f33f.webp';
import honey from '@lobehub/fluent-emoji-3d/assets/1f36f.webp';
import juice from '@lobehub/fluent-emoji-3d/assets/1f9c3.webp';
import magnifier from '@lobehub/fluent-emoji-3d/assets/1f50d.webp';
import milk from '@lobehub/fluent-emoji-3d/assets/1f95b.webp';
import mushroom from '@lobehub/fluent-emoji-3d/assets/1f344.webp';
import olive from '@lobehub/fluent-emoji-3d/assets/1fad2.webp';
import pancakes from '@lobehub/fluent-emoji-3d/assets/1f95e.webp';
import peanuts from '@lobehub/fluent-emoji-3d/assets/1f95c.webp';
import pie from '@lobehub/fluent-emoji-3d/assets/1f967.webp';
import pizza from '@lobehub/fluent-emoji-3d/assets/1f355.webp';
import salad from '@lobehub/fluent-emoji-3d/assets/1f957.webp';
import salt from '@lobehub/fluent-emoji-3d/assets/1f9c2.webp';
import scales from '@lobehub/fluent-emoji-3d/assets/2696-fe0f.webp';
import spaghetti from '@lobehub/fluent-emoji-3d/assets/1f35d.webp';
import steak from '@lobehub/fluent-emoji-3d/assets/1f969.webp';
import stew from '@lobehub/fluent-emoji-3d/assets/1f372.webp';
import tin from '@lobehub/fluent-emoji-3d/assets/1f96b.webp';
import warning from '@lobehub/fluent-emoji-3d/assets/26a0-fe0f.webp';
import wheat from '@lobehub/fluent-emoji-3d/assets/1f33e.webp';
import wine from '@lobehub/fluent-emoji-3d/assets/1f377.webp';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';

const ILLUSTRATIONS = {
  apple,
  beans,
  bowl,
  bread,
  butter,
  cake,
  carrot,
  celebration,
  cheese,
  chilli,
  chocolate,
  clipboard,
  cookie,
  cucumber,
  cupcake,
  curry,
  document,
  drumstick,
  egg,
  fish,
  fryingPan,
  herb,
  honey,
  juice,
  magnifier,
  milk,
  mushroom,
  olive,
  pancakes,
  peanuts,
  pie,
  pizza,
  salad,
  salt,
  scales,
  spaghetti,
  steak,
  stew,
  tin,
  warning,
  wheat,
  wine,
};

export type IllustrationName = keyof typeof ILLUSTRATIONS;

/** A decorative Fluent Emoji image. */
export function Illustration({ name, size }: { name: IllustrationName; size: number }): ReactNode {
  return <Image source={ILLUSTRATIONS[name]} accessibilityLabel="" style={{ width: size, height: size }} />;
}

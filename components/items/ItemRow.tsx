import { Image } from 'expo-image';
import { StyleSheet, Text, View } from 'react-native';
import type { ReactNode } from 'react';
import { useAccent } from '../../context/appStore';
import { layout, type } from '../../styles/shared';
import { track } from '../../styles/theme';
import Badge from '../Badge';
import Icon from '../Icon';
import type { Item } from '../../models/item';

type ItemRowProps = {
  item: Item;
  note: string;
  badge?: string;
  children: ReactNode;
};

const styles = StyleSheet.create({
  thumbnail: {
    ...layout.middle,
    borderRadius: 20,
    height: 40,
    overflow: 'hidden',
    width: 40,
  },
  text: { ...layout.grow, gap: 2 },
});

export default function ItemRow({
  item,
  note,
  badge,
  children,
}: ItemRowProps): ReactNode {
  const accent = useAccent();
  return (
    <View style={layout.row}>
      <View style={[styles.thumbnail, { backgroundColor: track(accent) }]}>
        <Icon name="tag" color={accent} />
        {item.imageUrl && (
          <Image
            accessibilityLabel=""
            source={item.imageUrl}
            recyclingKey={item.id}
            cachePolicy="memory-disk"
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <View style={styles.text}>
        <Text numberOfLines={2} style={type.name}>
          {item.name}
        </Text>
        <Text style={type.note}>{note}</Text>
        {badge ? <Badge text={badge} /> : null}
      </View>
      {children}
    </View>
  );
}

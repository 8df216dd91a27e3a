import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldFrame } from '@/components/ui/FieldFrame';
import { useMediaField, type MediaFieldOptions } from '@/hooks/media/useMediaField';
import { findDropIndex } from '@/lib/media/geometry';

import { AddMediaButton } from './AddMediaButton';
import { DraggableCell } from './DraggableCell';
import { MediaTile } from './MediaTile';

const COLUMN_COUNT = 3;

interface MediaFieldProps extends Omit<MediaFieldOptions, 'allowsVideo'> {
  label: string;
  allowsVideo?: boolean;
  error?: string;
}

/** A form's photos and video: picks, uploads, reorders and removes them. */
export function MediaField({ label, error, allowsVideo = false, ...options }: MediaFieldProps) {
  const { t } = useTranslation();
  const field = useMediaField({ ...options, allowsVideo });
  const [cellSize, setCellSize] = useState(0);
  const { value, maxImageCount } = options;
  const imageCount = value.filter(({ kind }) => kind === 'image').length;
  const addButtonProps = {
    label: t(allowsVideo ? 'media.addPhotosOrVideo' : 'media.addPhotos'),
    isLoading: field.isPicking,
    onPress: () => void field.addItems(),
  };

  return (
    <FieldFrame
      label={label}
      counter={{ count: imageCount, limit: maxImageCount }}
      hint={value.length > 1 ? t('media.reorderHint') : undefined}
      error={field.errorText || error}
    >
      {value.length === 0 ? (
        <AddMediaButton {...addButtonProps} description={field.limitsText} />
      ) : (
        <View
          className="-m-1 flex-row flex-wrap"
          onLayout={({ nativeEvent }) =>
            setCellSize(Math.floor(nativeEvent.layout.width / COLUMN_COUNT))
          }
        >
          {value.map((item, index) => (
            <DraggableCell
              key={item.fileName}
              size={cellSize}
              onDrop={(offset) =>
                field.moveItem(index, findDropIndex(index, offset, COLUMN_COUNT, value.length))
              }
            >
              <MediaTile
                item={item}
                index={index}
                itemCount={value.length}
                onMove={(targetIndex) => field.moveItem(index, targetIndex)}
                onRemove={() => field.removeItem(item)}
              />
            </DraggableCell>
          ))}
          <View className="aspect-square p-1" style={{ width: cellSize }}>
            <AddMediaButton {...addButtonProps} />
          </View>
        </View>
      )}
    </FieldFrame>
  );
}

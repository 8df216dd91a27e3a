import type { Translated } from '../../types';
import type { media as english } from '../en/media';

export const media: Translated<typeof english> = {
  addPhotos: '写真を追加',
  addPhotosOrVideo: '写真や動画を追加',
  limits: '写真は{{maxImageCount}}枚まで',
  limitsWithVideo: '写真{{maxImageCount}}枚と{{seconds}}秒以内の動画1本まで',
  reorderHint: '長押ししてドラッグで並べ替え、タップでメニューを表示します。',
  itemNames: {
    image: '写真{{position}}',
    video: '動画{{position}}',
  },
  moveFirst: '先頭へ移動',
  moveEarlier: '前へ移動',
  moveLater: '後ろへ移動',
  remove: '削除',
  removeItem: '{{name}}を削除',
  uploading: '{{name}}をアップロード中',
  uploaded: '{{name}}をアップロードしました',
  retryUpload: '{{name}}のアップロードを再試行',
  pickFailed: '写真ライブラリからファイルを取得できませんでした。もう一度お試しください。',
  unreadableFile: 'このファイルを読み込めません。選び直すか、別のファイルをお試しください。',
  refusals: {
    tooManyImages: '追加できる写真は{{maxImageCount}}枚までです。',
    tooManyVideos: '追加できる動画は1本だけです。',
    videoTooLong: '動画が{{seconds}}秒を超えています。短くしてからもう一度お試しください。',
    videoTooLarge: '動画が{{megabytes}} MBを超えています。短くしてからもう一度お試しください。',
  },
  openPhoto: '写真を開く（{{position}}/{{total}}）',
  playVideo: '動画を再生',
  playbackFailed: '動画を再生できませんでした。タップして再試行してください。',
  errors: {
    unsupported_media: 'JPEG・PNG・WebP・HEICの写真か、MP4・MOVの動画を選んでください。',
    corrupt_media: 'ファイルが破損しています。別のファイルをお試しください。',
    image_too_large: '写真のサイズが大きすぎます。小さい写真を選んでください。',
    too_many_pixels: '写真の画素数が多すぎます。小さい写真を選んでください。',
    video_too_large: '動画のサイズが大きすぎます。短くしてからもう一度お試しください。',
    video_too_long: '動画が長すぎます。短くしてからもう一度お試しください。',
    unknown_media: 'アップロードの有効期限が切れました。もう一度追加してください。',
  },
};

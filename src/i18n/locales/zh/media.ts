import type { Translated } from '../../types';
import type { media as english } from '../en/media';

export const media: Translated<typeof english> = {
  addPhotos: '添加照片',
  addPhotosOrVideo: '添加照片或视频',
  limits: '最多 {{maxImageCount}} 张照片',
  limitsWithVideo: '最多 {{maxImageCount}} 张照片和 1 段 {{seconds}} 秒以内的视频',
  reorderHint: '长按拖动可排序，点按查看更多选项。',
  itemNames: {
    image: '照片 {{position}}',
    video: '视频 {{position}}',
  },
  moveFirst: '移到最前',
  moveEarlier: '前移',
  moveLater: '后移',
  remove: '移除',
  removeItem: '移除{{name}}',
  uploading: '正在上传{{name}}',
  uploaded: '{{name}} 已上传',
  retryUpload: '重新上传{{name}}',
  pickFailed: '无法从相册获取该文件，请重试。',
  unreadableFile: '无法读取此文件。请重新选择或换一个文件。',
  refusals: {
    tooManyImages: '最多只能添加 {{maxImageCount}} 张照片。',
    tooManyVideos: '只能添加 1 段视频。',
    videoTooLong: '视频超过 {{seconds}} 秒，请剪短后重试。',
    videoTooLarge: '视频超过 {{megabytes}} MB，请剪短后重试。',
  },
  openPhoto: '打开第 {{position}} 张照片，共 {{total}} 张',
  playVideo: '播放视频',
  playbackFailed: '视频播放失败，点按重试。',
  errors: {
    unsupported_media: '请使用 JPEG、PNG、WebP、HEIC 照片或 MP4、MOV 视频。',
    corrupt_media: '文件已损坏，请换一个文件。',
    image_too_large: '照片太大，请选择较小的照片。',
    too_many_pixels: '照片像素过高，请选择较小的照片。',
    video_too_large: '视频太大，请剪短后重试。',
    video_too_long: '视频太长，请剪短后重试。',
    unknown_media: '上传已过期，请重新添加文件。',
  },
};

import { EventEmitter } from 'expo';
import { createElement, useState } from 'react';
import { View } from 'react-native';

export class FakeVideoPlayer extends EventEmitter<Record<string, (payload?: object) => void>> {
  playing = false;

  play(): void {
    this.playing = true;
  }

  pause(): void {
    this.playing = false;
  }
}

export function useVideoPlayer(): FakeVideoPlayer {
  return useState(() => new FakeVideoPlayer())[0];
}

/** Exposes its player to tests as the `player` prop of the view "video". */
export function VideoView(props: object) {
  return createElement(View, { ...props, testID: 'video' });
}

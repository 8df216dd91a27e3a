import json
import subprocess

import pytest

from tests.factories.media_files import encode_video, rotate_video


def probe_content(content):
    command = ["ffprobe", "-of", "json", "-show_streams", "-show_format", "-show_chapters", "-"]
    return json.loads(subprocess.run(command, input=content, capture_output=True).stdout)


@pytest.mark.parametrize(
    ("extension", "options"),
    [("mp4", []), ("mp4", ["-an"]), ("mov", ["-c:a", "pcm_s16le"]), ("mov", ["-c:v", "libx265"])],
    ids=["mp4", "silent", "pcm_audio", "hevc"],
)
async def test_upload_detects_video_from_content(upload, extension, options):
    response = await upload(encode_video(*options, duration_sec=2, extension=extension))

    media = response.json()
    assert (media["kind"], media["width"], media["height"]) == ("video", 64, 48)
    assert media["durationSec"] == pytest.approx(2, abs=0.2)


async def test_served_video_has_picture_and_sound(upload, client):
    media = (await upload(encode_video("-c:a", "pcm_s16le", extension="mov"))).json()

    response = await client.get(media["url"])

    assert response.headers["Content-Type"] == "video/mp4"
    codecs = [stream["codec_name"] for stream in probe_content(response.content)["streams"]]
    assert codecs == ["h264", "aac"]


async def test_rotated_video_has_an_upright_poster(upload, download_image):
    media = (await upload(rotate_video(encode_video()))).json()

    poster = await download_image(media["cardUrl"])

    assert (media["width"], media["height"]) == poster.size == (48, 64)


@pytest.mark.parametrize(
    "options",
    [
        ["-metadata", "title=Private"],
        [
            "-metadata",
            "com.apple.quicktime.location.ISO6709=Private",
            "-movflags",
            "use_metadata_tags",
        ],
        ["-metadata:s:v", "handler_name=Private"],
        ["-bsf:v", "h264_metadata=sei_user_data=086f3693-b7b3-4f2c-9653-21492feee5b8+Private"],
    ],
    ids=["file", "quicktime_location", "track", "sei_message"],
)
async def test_served_video_keeps_no_metadata(upload, client, options):
    content = encode_video(*options)

    served = await client.get((await upload(content)).json()["url"])

    assert b"Private" in content
    assert b"Private" not in served.content


@pytest.mark.parametrize(("duration_sec", "expected_code"), [(60, None), (61, "video_too_long")])
async def test_duration_is_limited_to_60_seconds(upload, duration_sec, expected_code):
    response = await upload(encode_video("-an", duration_sec=duration_sec))

    assert response.json().get("code") == expected_code


@pytest.mark.parametrize(
    "options", [[], ["-movflags", "+faststart"]], ids=["moov_last", "moov_first"]
)
async def test_truncated_video_is_refused(upload, options):
    content = encode_video(*options, duration_sec=10)

    response = await upload(content[: len(content) * 3 // 4])

    assert (response.status_code, response.json()["code"]) == (422, "corrupt_media")


@pytest.mark.parametrize("options", [["-vn"], ["-c:v", "prores"]], ids=["audio_only", "prores"])
async def test_file_without_playable_video_is_refused(upload, options):
    response = await upload(encode_video(*options, extension="mov"))

    assert (response.status_code, response.json()["code"]) == (422, "unsupported_media")


async def test_message_upload_refuses_video(upload):
    response = await upload(encode_video(), purpose="message")

    assert (response.status_code, response.json()["code"]) == (422, "unsupported_media")

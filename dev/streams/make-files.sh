#!/bin/sh
# Makes the sample recordings in files/. They are committed, so only this script needs ffmpeg.
set -e
cd "$(dirname "$0")/files"
make() { ffmpeg -v error -y "$@"; }

WORDS='This is a sample recording for the farm app. Walk through your field early in the morning and look under the leaves. Test your soil before you buy fertiliser. Do not spray when rain is near. Ask for a bill with every bag of seed.'
VOICE="flite=voice=slt:text='$WORDS',apad=pad_dur=1,aloop=loop=-1:size=1000000"
SUN="color=0xF5B82E:s=48x48:r=10,format=rgba,geq=r='r(X,Y)':g='g(X,Y)':b='b(X,Y)':a='255*clip(23-hypot(X-24,Y-24),0,1)'"
FIELD="$SUN[sun];color=0xBFE3F5:s=320x180:r=10[sky];[sky][sun]overlay=x='mod(t+4,12)*32-56':y='60-50*sin(PI*mod(t+4,12)/12)',drawbox=y=110:h=70:c=0x15803D:t=fill,drawbox=y=130:h=8:c=0x1B5E20:t=fill,drawbox=y=156:h=12:c=0x1B5E20:t=fill"
CODECS='-c:v libx264 -profile:v baseline -pix_fmt yuv420p -crf 33 -g 20 -sc_threshold 0 -c:a aac -ar 16000 -b:a 16k'

make -f lavfi -i "$VOICE" -t 60 -c:a libmp3lame -b:a 16k talk.mp3
make -f lavfi -i "$FIELD" -f lavfi -i "$VOICE" -t 16 $CODECS -movflags +faststart field.mp4
make -f lavfi -i "$FIELD" -f lavfi -i "$VOICE" -map 0 -map 1 -t 12 $CODECS -f segment -segment_time 4 -segment_format mpegts tv-%d.mpegts
make -f lavfi -i "$VOICE" -map 0 -t 11.9 -c:a aac -ar 16000 -b:a 16k -f segment -segment_time 4 -segment_format mpegts radio-%d.mpegts

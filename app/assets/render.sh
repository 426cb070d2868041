#!/bin/sh
# Renders the app's icons from mark.svg. Needs ImageMagick.
set -eu
cd "$(dirname "$0")"

# mark SIZE CANVAS: the white mark, centred on a clear square.
mark() { convert -background none mark.svg -resize "$1x$1" -gravity center -extent "$2x$2" png:-; }
save() { convert - -depth 8 -strip "$@"; }

convert -size 1024x1024 -define gradient:angle=160 'gradient:#0055c7-#2071dc' png:- |
  save adaptive-background.png
mark 680 1024 | convert adaptive-background.png - -composite -alpha off png:- | save PNG24:icon.png
mark 480 1024 | save PNG32:adaptive-foreground.png
mark 512 512 | save PNG32:splash.png
mark 88 96 | save PNG32:notification.png
convert -size 1024x1024 xc:none -draw 'roundrectangle 0,0 1023,1023 220,220' \
  icon.png -compose src-in -composite -resize 96x96 png:- | save PNG32:favicon.png

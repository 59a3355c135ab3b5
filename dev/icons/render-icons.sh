#!/usr/bin/env bash
# Renders the icons and launch images of both native projects from lantern.svg.
# Requires rsvg-convert and ImageMagick.
set -euo pipefail
cd "$(dirname "$0")/../.."

# Usage: render_layers OUTPUT_PATH PIXEL_SIZE VIEW_BOX_RADIUS LAYER_ID...
render_layers() {
  local output_path=$1 pixel_size=$2 radius=$3
  mkdir -p "$(dirname "$output_path")"
  rsvg-convert --width "$pixel_size" --height "$pixel_size" --output "$output_path" <<SVG
<svg xmlns="http://www.w3.org/2000/svg" viewBox="-$radius -$radius $((2 * radius)) $((2 * radius))">
  <defs>$(cat dev/icons/lantern.svg)</defs>
  $(printf '<use href="#%s"/>' "${@:4}")
</svg>
SVG
}

resources=android/app/src/main/res
for entry in mdpi:160 hdpi:240 xhdpi:320 xxhdpi:480 xxxhdpi:640; do
  density=${entry%:*} dpi=${entry#*:}
  mipmaps=$resources/mipmap-$density drawables=$resources/drawable-$density
  render_layers "$mipmaps/ic_launcher.png" $((48 * dpi / 160)) 74 rounded-square stars lantern
  render_layers "$mipmaps/ic_launcher_round.png" $((48 * dpi / 160)) 72 disc stars lantern
  # A launcher shows the central 72 of 108 dp, and the launch screen the central 192 of 288 dp.
  render_layers "$mipmaps/ic_launcher_foreground.png" $((108 * dpi / 160)) 104 stars lantern
  render_layers "$mipmaps/ic_launcher_monochrome.png" $((108 * dpi / 160)) 116 silhouette
  render_layers "$drawables/launch_lantern.png" $((288 * dpi / 160)) 96 lantern
  render_layers "$drawables/ic_notification.png" $((24 * dpi / 160)) 54 silhouette
done

assets=ios/Qandil/Images.xcassets
for pixel_size in 20 29 40 58 60 76 80 87 120 152 167 180 1024; do
  icon_path=$assets/AppIcon.appiconset/icon-$pixel_size.png
  render_layers "$icon_path" "$pixel_size" 68 square stars lantern
  # The App Store rejects an icon with an alpha channel.
  convert "$icon_path" -alpha off -strip "PNG24:$icon_path"
done
for scale in 1 2 3; do
  render_layers "$assets/LaunchLantern.imageset/lantern@${scale}x.png" $((288 * scale)) 96 lantern
done

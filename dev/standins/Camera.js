/** A camera and a photo library that both ask for an image file. */
export function createCamera(files) {
  const pickImage = () => files.pick({imagesOnly: true});
  return {takePhoto: pickImage, pickPhoto: pickImage};
}

// npm calls this after every installation in the checkout, and when it packs the project for a
// tarball or a git URL. Only packing needs the build, and only then does npm set this variable.
if (process.env.npm_package_resolved) {
  await import('./install.js');
  await import('./build.js');
}

// The library's mock, with the portal in which the real component draws a sheet.
const mock = require('@gorhom/bottom-sheet/mock');
const { Portal, PortalProvider } = require('@gorhom/portal');

class BottomSheetModal extends mock.BottomSheetModal {
  render() {
    return <Portal>{super.render()}</Portal>;
  }
}

module.exports = {
  __esModule: true,
  ...mock,
  BottomSheetModal,
  BottomSheetModalProvider: PortalProvider,
};

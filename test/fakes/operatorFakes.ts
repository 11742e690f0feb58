import type {
  AlarmPanel,
  Emergency,
  OperationsCenter,
  PanelCommand,
  VehicleService,
} from '../../functions/src/dependencies';

/** Resolves `DEV<digits>` to the device ID `<digits>`. */
export class FakeVehicleService implements VehicleService {
  async resolveActivationCode({
    activationCode,
  }: {
    activationCode: string;
  }): Promise<string | null> {
    return activationCode.match(/^DEV(\d+)$/)?.[1] ?? null;
  }
}

/** A `panelId` that starts with `rejecting` refuses; one that starts with `unresponsive` never confirms. */
export class FakeAlarmPanel implements AlarmPanel {
  readonly commands: PanelCommand[] = [];
  private readonly confirmCommand?: (command: PanelCommand) => void;

  constructor(confirmCommand?: (command: PanelCommand) => void) {
    this.confirmCommand = confirmCommand;
  }

  async sendCommand(command: PanelCommand): Promise<{ accepted: boolean }> {
    this.commands.push(command);
    const accepted = !command.panelId.startsWith('rejecting');
    if (accepted && !command.panelId.startsWith('unresponsive')) {
      this.confirmCommand?.(command);
    }
    return { accepted };
  }
}

export class FakeOperationsCenter implements OperationsCenter {
  readonly emergencies: Emergency[] = [];
  readonly deletedAccounts: { userId: string; email: string }[] = [];

  async reportEmergency(
    _requestId: string,
    emergency: Emergency,
  ): Promise<void> {
    this.emergencies.push(emergency);
  }

  async requestDataDeletion(
    _requestId: string,
    account: { userId: string; email: string },
  ): Promise<void> {
    this.deletedAccounts.push(account);
  }
}
